/** `wifi` covers every unmetered link, Ethernet included. */
export type ConnectionType = 'none' | 'wifi' | 'cellular';

/** The phone's link only. Whether the server answers is found out by asking the server. */
export interface ConnectivityAdapter {
  /** Calls `listener` with the current type, then on every change. */
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
