import type { NetworkInterfaceInfo } from 'node:os';

/** Home and office networks come first: 172.x is usually a container bridge, and 100.x a VPN. */
const PREFERRED_PREFIXES = ['192.168.', '10.', ''];

/** Returns the IPv4 address at which a phone most likely reaches this computer, or loopback when it has no network. */
export function selectLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
    const addresses = Object.values(interfaces)
        .flatMap(entries => entries ?? [])
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
    return PREFERRED_PREFIXES.flatMap(prefix => addresses.filter(address => address.startsWith(prefix)))[0] ?? '127.0.0.1';
}
