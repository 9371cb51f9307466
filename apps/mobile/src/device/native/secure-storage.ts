import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "@/device/device-services";

const INSTALLATION_KEY = "kaadi.installation";

// Excludes the items from backups, so a restored phone starts signed out.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),

  // Uninstalling empties AsyncStorage. Any key counts, because 1.0.0 wrote no INSTALLATION_KEY.
  async registerInstallation() {
    const keys = await AsyncStorage.getAllKeys();
    if (!keys.includes(INSTALLATION_KEY)) await AsyncStorage.setItem(INSTALLATION_KEY, "true");
    return keys.length === 0;
  },
};
