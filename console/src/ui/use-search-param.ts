import { useSearchParams } from 'react-router';

/** State in the URL's query, so that it survives a reload, the back button and a shared link. */
export function useSearchParam(name: string, defaultValue = ''): [string, (value: string) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: string): void {
    // `searchParams` is stale if another parameter was set since the last render.
    const nextParams = new URLSearchParams(location.search);
    if (value === defaultValue) nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [searchParams.get(name) ?? defaultValue, setValue];
}
