import Big from 'big.js';

// Money and quantities travel as decimal strings and are worked on as Big values.
export const decimal = (value) => new Big(value);
export const sum = (values) => values.reduce((total, value) => total.plus(value), new Big(0));
export const toQuantity = (value) => new Big(value).toFixed();
export const toAmount = (value) => new Big(value).round(2, Big.roundHalfUp).toFixed(2);

/** A rate keeps every place that it was given, and shows at least two. */
export const toRate = (value) => (new Big(value).round(2).eq(value) ? toAmount(value) : toQuantity(value));
