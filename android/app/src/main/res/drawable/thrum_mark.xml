<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FF9F45" android:pathData="M28.5,49a4.5,4.5 0 0 1 9,0v10a4.5,4.5 0 0 1 -9,0z" />
    <path android:fillColor="#F4877B" android:pathData="M40.5,36a4,4 0 0 1 8,0v36a4,4 0 0 1 -8,0z" />
    <path android:fillColor="#E86FB0" android:pathData="M55.25,37q3.75,2.5 3.75,8v18q0,5.5 -3.75,8q-3.75,-2.5 -3.75,-8v-18q0,-5.5 3.75,-8z" />
    <path android:fillColor="#A29CD8" android:pathData="M65.5,41.5l3.5,8v9l-3.5,8l-3.5,-8v-9z" />
    <path android:fillColor="#5CC8FF" android:pathData="M76,45.5l4.5,8.5l-4.5,8.5l-4.5,-8.5z" />
</vector>
