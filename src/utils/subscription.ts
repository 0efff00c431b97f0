/** Ends a subscription, request or timer. Calling it twice has no further effect. */
export type Unsubscribe = () => void;
