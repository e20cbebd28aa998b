<!-- Replaces react-native-share's file of this name, which also serves the
     Download folder. The certificate is only ever written to the cache. -->
<paths>
    <cache-path name="cache" path="." />
</paths>
