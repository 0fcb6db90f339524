<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/thrum_background</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- The text cursor and its handles. -->
        <item name="colorAccent">@color/thrum_accent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/thrum_background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/thrum_mark</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
