<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowLightStatusBar">@bool/is_page_light</item>

        <!-- React Native measures text by its advances. Android 15 would draw it by its bounds, and lose the last word. -->
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>

        <!-- Android 12 and later draw their own launch screen first. The window's then stays until the app draws. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
