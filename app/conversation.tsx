export { ConversationScreen as default } from '~/components/conversation/conversation-screen';
