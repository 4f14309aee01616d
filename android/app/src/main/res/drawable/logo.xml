<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="144dp"
    android:height="144dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:translateX="60" android:translateY="86">
        <group android:rotation="-31" android:scaleX="0.9" android:scaleY="0.9">
            <path android:fillAlpha="0.72" android:fillColor="#62D0F5" android:pathData="@string/logo_stalk_path" />
        </group>
        <group android:rotation="31" android:scaleX="0.9" android:scaleY="0.9">
            <path android:fillAlpha="0.72" android:fillColor="#62D0F5" android:pathData="@string/logo_stalk_path" />
        </group>
        <path android:fillColor="#62D0F5" android:pathData="@string/logo_stalk_path" />
        <path android:fillColor="#D23B3B" android:pathData="@string/logo_band_path" />
    </group>
</vector>
