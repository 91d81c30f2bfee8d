// The handshake's library looks for a random source as it loads, so this import comes first.
import './src/api/secure-random';
import './src/api/reload';
import 'expo-router/entry';
