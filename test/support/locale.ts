const { Collator, DateTimeFormat, NumberFormat } = Intl;

/** Sets the locale and time zone of every formatter and collator that is constructed without one. */
export function setDefaultLocale(defaultLocale: string, timeZone?: string) {
  for (const [name, formatter] of Object.entries({ Collator, DateTimeFormat, NumberFormat })) {
    Intl[name] = new Proxy(formatter, {
      construct: (target, [locale = defaultLocale, options]) =>
        new target(locale, { timeZone, ...options }),
    });
  }
}

/** Loads a fresh copy of a module, whose formatters use `locale`. */
export function loadInLocale<Module>(locale: string, loadModule: () => Module) {
  let module: Module;
  setDefaultLocale(locale);
  jest.isolateModules(() => {
    module = loadModule();
  });
  setDefaultLocale("en-GB");
  return module;
}
