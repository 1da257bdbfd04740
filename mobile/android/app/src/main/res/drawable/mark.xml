<!-- Made from mobile/assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillAlpha="0.3"
        android:fillColor="#FFFFFF"
        android:pathData="M24 61l19-23 13 15 5-4 6 6 6-5 11 11z" />
    <path
        android:fillAlpha="0.7"
        android:fillColor="#FFFFFF"
        android:pathData="M43 38l7.2 8.3-3.9-1.2-2.4 3.9-2.7-4.2-5 1.4z" />
    <path
        android:fillAlpha="1"
        android:fillColor="#FFFFFF"
        android:pathData="M57.4 61c-6 1-13.4 2.8-11.4 6 2.2 3.4 10.6 3.4 8.4 6.4-1.8 2.4-11 3.4-17.4 8.6h19.6c4.4-3 10.8-5.4 9.6-9.8-1.2-4.6-13.2-4.6-14-7-.5-1.6 3.6-2.9 7.4-4.2z" />
    <path
        android:fillAlpha="1"
        android:fillColor="#FFFFFF"
        android:pathData="M66.5 26.2q0 3 3 3-3 0-3 3 0-3-3-3 3 0 3-3zM64.5 39.4q0 3.8 3.8 3.8-3.8 0-3.8 3.8 0-3.8-3.8-3.8 3.8 0 3.8-3.8zM59 31.4q0 3 3 3-3 0-3 3 0-3-3-3 3 0 3-3zM72.6 32.6q0 2.6 2.6 2.6-2.6 0-2.6 2.6 0-2.6-2.6-2.6 2.6 0 2.6-2.6zM69.4 38.2q0 1.4 1.4 1.4-1.4 0-1.4 1.4 0-1.4-1.4-1.4 1.4 0 1.4-1.4z" />
</vector>
