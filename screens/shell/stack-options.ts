export const STACK_OPTIONS = { headerShown: false, animation: 'fade', animationDuration: 200 } as const;
