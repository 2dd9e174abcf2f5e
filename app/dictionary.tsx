export { DictionaryScreen as default } from '~/components/dictionary/dictionary-screen';
