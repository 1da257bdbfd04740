<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/mark</item>
        <item name="android:windowSplashScreenBackground">@android:color/black</item>
    </style>
</resources>
