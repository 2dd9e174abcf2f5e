export { PhotoScreen as default } from '~/components/photo/photo-screen';
