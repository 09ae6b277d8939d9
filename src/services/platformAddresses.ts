export interface PlatformAddresses {
  managementUrl: string;
  getProjectUrl(projectRef: string): string;
}

export const supabaseAddresses: PlatformAddresses = {
  managementUrl: 'https://api.supabase.com',
  getProjectUrl: (projectRef) => `https://${projectRef}.supabase.co`,
};
