import { device } from './device'
import { unwrap } from './envelope'
import { inTurn } from './queue'
import { progressPrefix } from './records'

/** Older Android versions allow 999 keys in one SQL statement. */
const keysAtOnce = 500

/** Deletes what a reset made void, in short turns so that the app carries on. */
export async function sweep(epoch: number): Promise<void> {
  const keys = (await device.getAllKeys()).filter((key) =>
    key.startsWith(progressPrefix)
  )
  for (let start = 0; start < keys.length; start += keysAtOnce) {
    await inTurn(async () => {
      const texts = await device.getMany(keys.slice(start, start + keysAtOnce))
      await device.removeMany(
        Object.keys(texts).filter(
          (key) => unwrap(texts[key], epoch).state === 'empty'
        )
      )
    })
  }
}
