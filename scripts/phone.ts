// Serves on the local network and starts Expo with that address as the app's server.
import { networkInterfaces } from 'node:os';
import { expo, launch, supervise } from './lib/run';

/** Adapters of containers, virtual machines and VPNs, which a phone can't reach. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

function lanAddress(): string {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  console.error("No local network found. Join the phone's Wi-Fi, or set PUBLIC_URL.");
  process.exit(1);
}

const {
  HOST = '0.0.0.0',
  PORT = '3000',
  PUBLIC_URL = `http://${lanAddress()}:${PORT}`,
} = process.env;

supervise([
  launch(process.execPath, ['dist/cli.js'], { env: { HOST, PORT, PUBLIC_URL } }),
  expo(['start', '--lan', ...process.argv.slice(2)], {
    env: {
      EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(PUBLIC_URL).hostname,
    },
  }),
]);
