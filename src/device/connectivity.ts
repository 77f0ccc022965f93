export interface Connectivity {
  /**
   * Reports whether a network interface is connected, soon after subscribing and on each change of
   * network. A connected interface may still have no route to the server.
   */
  subscribe: (onChange: (isConnected: boolean) => void) => () => void;
}
