export { DictionaryHint } from './components/DictionaryHint';
export { DictionarySheet } from './components/DictionarySheet';
