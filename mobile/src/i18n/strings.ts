/** An area's strings. The Spanish must have exactly the English keys. */
export const defineStrings = <English extends object>(en: English, es: NoInfer<English>) => ({ en, es });
