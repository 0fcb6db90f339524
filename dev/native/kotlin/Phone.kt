// This folder stands in for the few Android and React Native calls that Thrum's Kotlin makes. It is
// written from their documentation, so it shows what our code asks for, not what a phone then does.
package standin

class Phone(
    val sdk: Int,
    val hasVibrator: Boolean,
    val amplitudeControl: Boolean,
    val maxEnvelopePoints: Int,
    val primitiveMs: (name: String) -> Int,
)

lateinit var phone: Phone

/** Fails as an older phone would. */
fun <T> since(sdk: Int, call: () -> T): T =
    if (phone.sdk >= sdk) call() else throw NoSuchMethodError("Needs API $sdk, called on ${phone.sdk}")

/** Time passes only when it is told to. */
object Clock {
  class Task(val atMs: Long, val token: Any?, val work: Runnable)

  var nowMs = 0L
  val tasks = mutableListOf<Task>()

  fun advance(ms: Long) {
    val endMs = nowMs + ms
    while (true) {
      val task = tasks.filter { it.atMs <= endMs }.minByOrNull { it.atMs } ?: break
      tasks.remove(task)
      nowMs = maxOf(nowMs, task.atMs)
      task.work.run()
    }
    nowMs = endMs
  }
}

private fun json(value: Any?): String =
    when (value) {
      is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "${json(it.key)}:${json(it.value)}" }
      is List<*> -> value.joinToString(",", "[", "]", transform = ::json)
      is String -> "\"$value\""
      else -> value.toString()
    }

fun record(vararg entry: Any?) = println(json(listOf(Clock.nowMs, *entry)))
