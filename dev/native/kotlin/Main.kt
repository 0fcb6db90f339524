package standin

import app.thrum.editor.haptics.HapticEngineModule
import com.facebook.react.bridge.Promise
import com.facebook.react.bridge.ReactApplicationContext
import com.facebook.react.bridge.ReadableMap
import exportedPatterns

private lateinit var context: ReactApplicationContext
private lateinit var engine: HapticEngineModule

/** A blank line separates one phone's recording from the last. */
private fun switchOn(model: ReadableMap) {
  println()
  phone =
      Phone(
          model.getInt("sdk"),
          model.getBoolean("hasVibrator"),
          model.getBoolean("amplitudeControl"),
          model.getInt("maxEnvelopePoints"),
          requireNotNull(model.getMap("primitiveMs"))::getInt,
      )
  Clock.nowMs = 0
  Clock.tasks.clear()
  context = ReactApplicationContext()
  engine = HapticEngineModule(context).apply { initialize() }
}

/** Each line of input is a command and its `name=value` arguments. Each line of output is JSON. */
fun main() {
  for (line in generateSequence(::readLine)) {
    val words = line.split(" ")
    val args = ReadableMap(words.drop(1).associate { it.substringBefore("=") to it.substringAfter("=") })
    when (words[0]) {
      "phone" -> switchOn(args)
      "export" -> exportedPatterns[args.getInt("index")](context)
      "capabilities" -> record("capabilities", engine.capabilities())
      "play" -> engine.play(args, args.getMap("later") != null, args.getDouble("playId"), Promise())
      "stop" -> engine.stop()
      "invalidate" -> engine.invalidate()
      "pause" -> context.listeners.forEach { it.onHostPause() }
      "resume" -> context.listeners.forEach { it.onHostResume() }
      "wait" -> Clock.advance(args.getInt("ms").toLong())
      "stall" -> Clock.nowMs += args.getInt("ms")
      else -> error("Unknown command: $line")
    }
    Clock.advance(0)
  }
}
