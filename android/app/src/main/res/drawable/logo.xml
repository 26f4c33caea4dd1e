<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:fillColor="@color/accent"
            android:pathData="M8,7.5h32a2,2 0,0 1,2 2v5a2,2 0,0 1,-2 2h-32a2,2 0,0 1,-2 -2v-5a2,2 0,0 1,2 -2z M8,19.5h20a2,2 0,0 1,2 2v5a2,2 0,0 1,-2 2h-20a2,2 0,0 1,-2 -2v-5a2,2 0,0 1,2 -2z M8,31.5h8a2,2 0,0 1,2 2v5a2,2 0,0 1,-2 2h-8a2,2 0,0 1,-2 -2v-5a2,2 0,0 1,2 -2z" />
    </group>
</vector>
