// Serves plain HTTP on this machine's network address, and starts Expo pointed at it. For development only.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { readConfig } from '../src/config';
import { serve } from '../src/serve';

const mobileFolder = new URL('../../mobile/', import.meta.url);

function networkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Wi-Fi is most often here, and Docker's and a VPN's addresses are not.
  const address = addresses.find((candidate) => candidate.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new Error('This machine is on no network. Join the phone’s Wi-Fi, or set HOST.');
  return address;
}

try {
  const host = process.env.HOST || networkAddress();
  const { services } = await serve({ ...readConfig({ ...process.env, HOST: undefined }), host, servesPlainHttp: true });
  const appAddress = `${services.publicUrl()}/app/`;
  console.log(renderUnicodeCompact(appAddress, { border: 2 }));
  console.log(`Scan this to open ${appAddress} in a phone’s browser. Expo’s code, below, is for Expo Go.`);
  console.log('Anyone on this network can read its traffic, so use it for trials only. HOST chooses another address.');

  const expoCommand = createRequire(mobileFolder).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCommand, 'start', ...process.argv.slice(2)], {
    cwd: mobileFolder,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: services.publicUrl(),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM');
  });
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
