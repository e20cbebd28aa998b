import { Platform } from 'react-native'
import { create } from 'zustand'
import type { Outcome } from './types'

/**
 * A browser starts a loaded, paused player at once. Phones keep none: iOS
 * leaves other audio ducked until the last player is gone, and each Android
 * player holds a decoder.
 */
const WAITING_LIMIT = Platform.OS === 'web' ? 3 : 0

/** Where a player reports to while it is the one speaking. */
export type Turn = {
  rate: number
  onPlaying: (isPlaying: boolean) => void
  onPosition: (seconds: number) => void
  onOver: (outcome: Outcome) => void
}

/**
 * One mounted Video, used for one play only: Android ignores a source equal to
 * its last, and on iOS a change of rate can start a paused player.
 */
export type Player = { key: number; uri: string; turn?: Turn }

export const usePlayers = create<{ players: Player[] }>(() => ({ players: [] }))

let lastKey = 0

/** Loads a source into a paused player, where the platform keeps any. */
export function preload(uri: string): void {
  const { players } = usePlayers.getState()
  if (WAITING_LIMIT === 0 || findWaiting(uri)) return
  const waiting = players.filter((player) => !player.turn)
  const oldest = waiting.length >= WAITING_LIMIT ? waiting[0] : undefined
  usePlayers.setState({
    players: [
      ...players.filter((player) => player !== oldest),
      { key: ++lastKey, uri },
    ],
  })
}

/** Starts a source and returns its player's key. */
export function startPlayer(uri: string, turn: Turn): number {
  const { players } = usePlayers.getState()
  const waiting = findWaiting(uri)
  const started = { key: waiting?.key ?? ++lastKey, uri, turn }
  usePlayers.setState({
    // Players keep their order: a browser pauses an element that is moved.
    players: waiting
      ? players.map((player) => (player === waiting ? started : player))
      : [...players, started],
  })
  return started.key
}

export function removePlayer(key: number): void {
  usePlayers.setState(({ players }) => ({
    players: players.filter((player) => player.key !== key),
  }))
}

export function turnOf(key: number): Turn | undefined {
  return usePlayers.getState().players.find((player) => player.key === key)
    ?.turn
}

function findWaiting(uri: string): Player | undefined {
  return usePlayers
    .getState()
    .players.find((player) => !player.turn && player.uri === uri)
}
