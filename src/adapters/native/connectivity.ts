import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, ConnectivityAdapter } from '@/adapters/connectivity';

function toConnectionType({ type }: NetInfoState): ConnectionType {
  if (type === 'none') return 'none';
  return type === 'wifi' || type === 'ethernet' ? 'wifi' : 'cellular';
}

export function createNativeConnectivityAdapter(): ConnectivityAdapter {
  // NetInfo's own probe calls a third party, and says nothing about a server on the base's Wi-Fi.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toConnectionType(state))),
  };
}
