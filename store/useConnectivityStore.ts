import { create } from "zustand";

interface ConnectivityState {
  isConnected: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({ isConnected: true }));
