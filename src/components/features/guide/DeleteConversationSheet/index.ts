export * from './DeleteConversationSheet';
