<!-- Replaces react-native-share's file of this name, which lacks the external
     cache. react-native-view-shot may write the shared picture to either cache. -->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
