// A browser gives positions only to a page in front.
export const onBackgroundFixes = () => {};

export const askBackgroundAccess = async () => {};

export const hasBackgroundFixes = async () => false;

export const startBackgroundFixes = async () => false;

export const stopBackgroundFixes = async () => {};
