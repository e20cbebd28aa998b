import frame from './frame.json'
import correction from './correction.json'
import kana from './kana.json'
import library from './library.json'
import challenges from './challenges.json'
import store from './store.json'

export default {
  ...frame,
  ...correction,
  ...kana,
  ...library,
  ...challenges,
  ...store,
}
