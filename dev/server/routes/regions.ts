export const REGION_NAMES: Record<string, string> = {
  'us-east-1': 'East US (North Virginia)',
  'us-east-2': 'East US (Ohio)',
  'us-west-1': 'West US (North California)',
  'us-west-2': 'West US (Oregon)',
  'ca-central-1': 'Canada (Central)',
  'sa-east-1': 'South America (São Paulo)',
  'eu-west-1': 'West EU (Ireland)',
  'eu-west-2': 'West Europe (London)',
  'eu-west-3': 'West EU (Paris)',
  'eu-north-1': 'North EU (Stockholm)',
  'eu-central-1': 'Central EU (Frankfurt)',
  'eu-central-2': 'Central Europe (Zurich)',
  'ap-east-1': 'East Asia (Hong Kong)',
  'ap-south-1': 'South Asia (Mumbai)',
  'ap-southeast-1': 'Southeast Asia (Singapore)',
  'ap-southeast-2': 'Oceania (Sydney)',
  'ap-northeast-1': 'Northeast Asia (Tokyo)',
  'ap-northeast-2': 'Northeast Asia (Seoul)',
};

export const SMART_GROUPS = {
  americas: { name: 'Americas', regionCode: 'us-east-2' },
  emea: { name: 'Europe', regionCode: 'eu-central-1' },
  apac: { name: 'Asia-Pacific', regionCode: 'ap-southeast-1' },
};

export const REGION_AT_CAPACITY = 'ap-east-1';

export function describeAvailableRegions(): object {
  const smartGroup = Object.entries(SMART_GROUPS).map(([code, { name }]) => ({ name, code, type: 'smartGroup' }));
  const specific = Object.entries(REGION_NAMES).map(([code, name]) => ({
    name,
    code,
    type: 'specific',
    provider: 'AWS',
    ...(code === REGION_AT_CAPACITY && { status: 'capacity' }),
  }));
  return {
    recommendations: {
      smartGroup: smartGroup.find(({ code }) => code === 'emea'),
      specific: specific.filter(({ code }) => code === SMART_GROUPS.emea.regionCode),
    },
    all: { smartGroup, specific },
  };
}
