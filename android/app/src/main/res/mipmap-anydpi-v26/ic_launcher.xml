<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/background" />
    <foreground>
        <inset android:drawable="@drawable/logo" android:inset="22%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/logo" android:inset="22%" />
    </monochrome>
</adaptive-icon>
