export const hasGl = () => true;
