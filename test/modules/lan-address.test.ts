import type { NetworkInterfaceInfo } from 'node:os';
import { expect, test } from 'vitest';
import { selectLanAddress } from '~/scripts/lan-address';

function buildInterface(address: string) {
    return [{ address, family: 'IPv4', internal: address === '127.0.0.1' } as NetworkInterfaceInfo];
}

test('prefers the home network to a container bridge', () => {
    const interfaces = { lo: buildInterface('127.0.0.1'), docker0: buildInterface('172.17.0.1'), wlan0: buildInterface('192.168.1.20') };

    expect(selectLanAddress(interfaces)).toBe('192.168.1.20');
});

test('returns loopback without a network', () => {
    expect(selectLanAddress({})).toBe('127.0.0.1');
});
