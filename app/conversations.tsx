export { PastConversationsScreen as default } from '~/components/conversation/past-conversations-screen';
