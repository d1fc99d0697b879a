import {Component} from 'react';
import {Pressable, View} from 'react-native';

/** Stands in for react-native-maps, which throws on import. It exposes the camera's region as a prop. */
export default class MapView extends Component {
    state = {region: this.props.initialRegion};

    componentDidMount() {
        this.props.onMapReady();
    }

    animateToRegion(region) {
        this.setState({region});
    }

    render() {
        return <View testID="map" {...this.props} region={this.state.region} />;
    }
}

export function Marker(props) {
    return <Pressable {...props} />;
}
