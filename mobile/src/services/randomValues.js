import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and the ids of offline records are made from it.
globalThis.crypto ??= { getRandomValues };
