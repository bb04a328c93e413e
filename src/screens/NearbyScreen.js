import Board from '../components/board/Board.js';

const NearbyScreen = () => <Board board="nearby" title="Nearby" />;

export default NearbyScreen;
