import { Pagination, Text, TextInput } from '@mantine/core';
import { createNameMatcher, toSearchKey } from '@safety/core/names';
import { MAX_SEARCH_LENGTH } from '@safety/core/search';
import { Search, SearchX } from 'lucide-react';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { compareText, formatter } from '../format';
import { EmptyState, LoadingState } from '../states';
import { useSearchParam } from '../use-search-param';
import { RowTable, type Column, type RowTableProps, type Sort } from './row-table';
import classes from './table.module.css';

const DEFAULT_PAGE_SIZE = 25;

interface DataTableProps<Row> extends Omit<RowTableProps<Row>, 'sort' | 'onSortChange'> {
  /** Adds a search box, whose text is kept in the URL's `q`. */
  getSearchText?: (row: Row) => string;
  /** Without it, rows keep their order until the user sorts them. */
  initialSort?: Sort;
  /** Controls beside the search box. */
  filters?: ReactNode;
  pageSize?: number;
  /** More rows may still arrive. */
  isLoading?: boolean;
  /** Shown if `rows` is empty. */
  emptyState: ReactNode;
}

function sortRows<Row>(rows: readonly Row[], columns: readonly Column<Row>[], sort?: Sort): readonly Row[] {
  const getSortKey = columns.find(({ header }) => header === sort?.header)?.getSortKey;
  if (!getSortKey) return rows;
  const sign = sort?.direction === 'descending' ? -1 : 1;
  return rows
    .map((row) => ({ row, key: getSortKey(row) }))
    .sort(({ key: first }, { key: second }) =>
      typeof first === 'number' ? sign * (first - Number(second)) : sign * compareText(first, String(second)),
    )
    .map(({ row }) => row);
}

/**
 * Searches, sorts and pages rows in memory, and draws one page. Put it in a flush `Panel`.
 * With thousands of rows, keep `rows`, `columns` and `getSearchText` referentially stable.
 */
export function DataTable<Row>({
  rows,
  getSearchText,
  initialSort,
  filters,
  pageSize = DEFAULT_PAGE_SIZE,
  isLoading = false,
  emptyState,
  ...tableProps
}: DataTableProps<Row>): ReactNode {
  const { label, columns } = tableProps;
  const containerRef = useRef<HTMLDivElement>(null);
  const [searchText, setSearchText] = useSearchParam('q');
  const [sort, setSort] = useState(initialSort);
  const [requestedPage, setRequestedPage] = useState(1);

  const sortedRows = useMemo(() => sortRows(rows, columns, sort), [rows, columns, sort]);
  const matchingRows = useMemo(() => {
    if (!getSearchText || searchText.trim() === '') return sortedRows;
    const isMatch = createNameMatcher(searchText);
    return sortedRows.filter((row) => isMatch(toSearchKey(getSearchText(row))));
  }, [sortedRows, getSearchText, searchText]);

  const pageCount = Math.ceil(matchingRows.length / pageSize);
  const page = Math.max(1, Math.min(requestedPage, pageCount));
  const startIndex = (page - 1) * pageSize;
  const pageRows = matchingRows.slice(startIndex, startIndex + pageSize);

  function renderPlaceholder(): ReactNode {
    if (isLoading) return <LoadingState />;
    if (rows.length === 0) return emptyState;
    return (
      <EmptyState icon={SearchX} title="Nothing matches this search">
        Check the spelling, or use fewer words.
      </EmptyState>
    );
  }

  return (
    <div ref={containerRef}>
      {(getSearchText ?? filters) && (
        <div className={classes.toolbar}>
          {getSearchText && (
            <TextInput
              type="search"
              aria-label={`Search ${label.toLowerCase()}`}
              placeholder="Search"
              leftSection={<Search size={18} aria-hidden />}
              maxLength={MAX_SEARCH_LENGTH}
              flex="1 1 220px"
              defaultValue={searchText}
              onChange={(event) => {
                setSearchText(event.currentTarget.value);
                setRequestedPage(1);
              }}
            />
          )}
          {filters}
        </div>
      )}
      {pageRows.length === 0 ? (
        renderPlaceholder()
      ) : (
        <>
          <RowTable
            {...tableProps}
            rows={pageRows}
            sort={sort}
            onSortChange={(nextSort) => {
              setSort(nextSort);
              setRequestedPage(1);
            }}
          />
          <div className={classes.footer}>
            <Text role="status" size="sm" c="dimmed">
              {formatter.formatNumber(startIndex + 1)}–{formatter.formatNumber(startIndex + pageRows.length)}{' '}
              of {formatter.formatNumber(matchingRows.length)}
              {isLoading && ', still loading…'}
            </Text>
            <Pagination
              total={pageCount}
              value={page}
              onChange={(nextPage) => {
                setRequestedPage(nextPage);
                containerRef.current?.scrollIntoView();
              }}
              getControlProps={(control) => ({ 'aria-label': `Go to the ${control} page` })}
              getItemProps={(itemPage) => ({ 'aria-label': `Page ${itemPage}` })}
              classNames={{ root: 'screen-only', control: classes.pageButton }}
              gap="xxs"
              hideWithOnePage
            />
          </div>
        </>
      )}
    </div>
  );
}
