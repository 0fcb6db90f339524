package android.content

import android.os.Vibrator

open class Context {
  fun <T : Any> getSystemService(serviceClass: Class<T>): T = serviceClass.cast(Vibrator())
}
