<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Centers the 48-unit logo within the 66 dp safe zone. -->
    <group android:scaleX="1.375" android:scaleY="1.375" android:translateX="21" android:translateY="21">
        <path
            android:fillColor="@color/on_accent"
            android:pathData="M10,16.5a5,5 0,0 1,5 -5h2.5a5,5 0,0 1,5 5V25H10z M25.5,16.5a5,5 0,0 1,5 -5H33a5,5 0,0 1,5 5V25H25.5z M9.5,27h29a2.5,2.5 0,0 1,0 5h-29a2.5,2.5 0,0 1,0 -5z" />
        <path
            android:pathData="M11.5,31v5 M24,31v5 M36.5,31v5"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
