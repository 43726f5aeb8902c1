// Sync status as a stack screen, which has a Back button instead of the menu.
export { default } from './(drawer)/sync-status';
