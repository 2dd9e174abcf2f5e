export { TranslateScreen as default } from '~/components/translate/translate-screen';
