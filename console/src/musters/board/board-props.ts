import type { Board } from '@safety/core/musters/board';
import type { TeamRequest } from '@safety/core/musters/records';

export interface BoardProps {
  request: TeamRequest;
  board: Board;
}
