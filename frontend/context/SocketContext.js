import { createContext, useCallback, useContext, useEffect, useMemo } from 'react';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { useForeground } from './useForeground';

const SocketContext = createContext(null);

/** Keeps one Socket.IO connection open while the session is valid. The client reconnects by itself. */
export function SocketProvider({ children }) {
  const { createSocket, http } = useServices();
  const { session } = useSession();
  const token = session?.isExpired ? undefined : session?.token;

  const socket = useMemo(() => {
    if (!token) return null;
    return createSocket(http.baseURL, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      reconnectionDelayMax: 30_000,
      auth: { token },
      extraHeaders: { Authorization: `Bearer ${token}` },
    });
  }, [createSocket, http, token]);

  useEffect(() => {
    socket?.connect();
    return () => {
      socket?.disconnect();
    };
  }, [socket]);

  // Restarting a disconnected socket skips the rest of its backoff delay.
  const reconnect = useCallback(() => {
    if (!socket || socket.connected) return;
    socket.disconnect();
    socket.connect();
  }, [socket]);
  useForeground(reconnect);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

/** Returns the socket, or null while signed out or while the session is expired. */
export function useSocket() {
  return useContext(SocketContext);
}

export function useSocketEvent(event, listener) {
  const socket = useSocket();
  useEffect(() => {
    socket?.on(event, listener);
    return () => {
      socket?.off(event, listener);
    };
  }, [socket, event, listener]);
}
