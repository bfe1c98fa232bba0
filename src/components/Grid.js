export { FlashList as Grid } from '@shopify/flash-list';
