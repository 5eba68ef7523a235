import { useSearchParams } from 'react-router';

/** The parameters that name a page of a list. They are void once any other parameter changes. */
const pagingParameters = ['after', 'before', 'page'];

type ParameterChanges = Record<string, string | undefined>;

interface UrlParameters {
  /** Returns undefined for an absent or empty parameter. */
  get(name: string): string | undefined;
  /** Returns undefined unless the parameter is one of `options`, since anyone can edit a URL. */
  getOption<Option extends string>(name: string, options: readonly Option[]): Option | undefined;
  /** Sets parameters, removes those that are empty, and returns to the first page. */
  update(changes: ParameterChanges, options?: { addsHistoryEntry?: boolean }): void;
}

export function useUrlParameters(): UrlParameters {
  const [searchParams, setSearchParams] = useSearchParams();
  return {
    get: (name) => searchParams.get(name) || undefined,
    getOption: (name, options) => options.find((option) => option === searchParams.get(name)),
    update(changes, { addsHistoryEntry = false } = {}) {
      // The router's own copy can be one navigation behind, which would drop a quick second change.
      const nextParams = new URLSearchParams(window.location.search);
      pagingParameters.forEach((name) => nextParams.delete(name));
      for (const [name, value] of Object.entries(changes)) {
        if (value) nextParams.set(name, value);
        else nextParams.delete(name);
      }
      setSearchParams(nextParams, {
        replace: !addsHistoryEntry,
        preventScrollReset: true,
        flushSync: true,
      });
    },
  };
}
