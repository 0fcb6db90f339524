package android.os

import standin.Clock

object SystemClock {
  fun uptimeMillis() = Clock.nowMs
}

class Looper

class HandlerThread(val name: String) {
  val looper = Looper()

  fun start() = Unit

  fun quitSafely() = true
}

class Handler(val looper: Looper) {
  fun post(r: Runnable) = postAtTime(r, null, Clock.nowMs)

  fun postAtTime(r: Runnable, token: Any?, uptimeMillis: Long) = Clock.tasks.add(Clock.Task(uptimeMillis, token, r))

  fun removeCallbacksAndMessages(token: Any?) {
    Clock.tasks.removeAll { token == null || it.token === token }
  }
}
