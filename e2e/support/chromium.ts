import which from 'which';

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
