<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/thrum_icon_background" />
    <foreground android:drawable="@drawable/thrum_mark" />
    <monochrome android:drawable="@drawable/thrum_mark" />
</adaptive-icon>
