// First, because it has to run before any schema is built.
import '@/lib/no-eval';
import 'expo-router/entry';
