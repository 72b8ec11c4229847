const items = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore does not accept the key ${key}.`);
  return key;
}

export const getItemAsync = async (key) => items.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => void items.set(checked(key), value);
export const deleteItemAsync = async (key) => void items.delete(checked(key));
