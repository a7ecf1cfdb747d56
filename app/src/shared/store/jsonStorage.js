import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(prefix) {
  const keys = await listKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function parseValue(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Resolves to the value of each key, or to undefined where it is absent or fails `schema`. */
export async function readValues(keys, schema) {
  if (keys.length === 0) return [];
  const textsByKey = Object.fromEntries(await AsyncStorage.multiGet(keys));
  return keys.map((key) => parseValue(textsByKey[key], schema));
}
