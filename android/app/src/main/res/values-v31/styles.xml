<resources>

    <style name="AppTheme" parent="BaseTheme">
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowSplashScreenBackground">@color/brand</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/logo</item>
    </style>

</resources>
